/** Reports a failure and sets the exit code without throwing, so that one broken design does not block the others. */
export async function runStep<Result>(id: string, step: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await step();
  } catch (error) {
    console.error(`${id} failed:`, error);
    process.exitCode = 1;
    return undefined;
  }
}
