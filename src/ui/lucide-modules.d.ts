// The package declares types for its index only.
declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  // eslint-disable-next-line import/no-default-export
  export default icon;
}
