// `vite/client` declares this too, but its image modules conflict with the app's.
declare module '*?url' {
  const url: string;
  export default url;
}
