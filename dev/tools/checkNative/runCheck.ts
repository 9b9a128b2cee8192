/** Prints whether `assertCondition` throws. A failure sets the exit code, and later checks still run. */
export function runCheck(description: string, assertCondition: () => void): void {
  try {
    assertCondition();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}
