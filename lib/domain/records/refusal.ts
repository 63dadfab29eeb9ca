/** What is wrong with a command's input, by the name of the form's field. */
export type Problems = Partial<Record<string, string>>;

/** A rule said no. The message and the problems are written for the user. */
export class Refusal extends Error {
  readonly problems: Problems;

  constructor(message: string, problems: Problems = {}) {
    super(message);
    this.problems = problems;
  }
}

export const firstProblem = (problems: Problems) => Object.values(problems).find(Boolean);

export function refuseProblems(problems: Problems): void {
  const message = firstProblem(problems);
  if (message) throw new Refusal(message, problems);
}
