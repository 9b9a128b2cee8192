export function StartupFileCleanup(): null {
  return null;
}
