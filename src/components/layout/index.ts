export * from './AdminScreen';
export * from './Backdrop';
export * from './ConfirmationScreen';
export * from './QueryFallbackStep';
export * from './ScreenBody';
export * from './ScreenFrame';
export * from './StepScreen';
