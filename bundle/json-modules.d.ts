// With resolveJsonModule, tsc would infer a type for every record of the compiled catalog.
declare module '*.json' {
  const value: unknown;
  export default value;
}
