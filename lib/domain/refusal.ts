/** A rule said no. The message is written for the user, and `field` names the input to show it beside. */
export class Refusal extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** What is wrong with a form, by field. */
export type Problems = Partial<Record<string, string>>;

export const hasProblems = (problems: Problems) => Object.values(problems).some(Boolean);

export function refuseProblems(problems: Problems): void {
  for (const [field, message] of Object.entries(problems)) {
    if (message) throw new Refusal(message, field);
  }
}
