export * from './AdminScreen';
export * from './Backdrop';
export * from './ConfirmationScreen';
export * from './DoubleTapGuard';
export * from './QueryFallbackStep';
export * from './ScreenBody';
export * from './ScreenFrame';
export * from './StepScreen';
