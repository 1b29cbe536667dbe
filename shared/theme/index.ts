export * from './createStyleHook';
export * from './ThemeProvider';
export * from './tokens';
