/** expo-router's testing library registers this matcher but ships no type for it. */
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
  }
}
