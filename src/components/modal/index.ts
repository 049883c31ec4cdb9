export * from './ConfirmSheet';
export * from './FormSheet';
export * from './Sheet';
export * from './SheetHost';
export * from './UnsavedChangesGuard';
