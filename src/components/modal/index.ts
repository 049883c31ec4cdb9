export * from './ConfirmSheet';
export * from './DestructiveAction';
export * from './Sheet';
export * from './SheetHost';
export * from './UnsavedChangesGuard';
