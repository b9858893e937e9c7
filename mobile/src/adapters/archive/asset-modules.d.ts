declare module '*.wasm' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.txt' {
  const moduleId: number;
  export default moduleId;
}
