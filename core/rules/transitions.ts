import type { UserRole } from './enums.ts';

interface Stateful {
  status: string;
}

interface Transition<Subject extends Stateful> {
  actor: UserRole;
  from: readonly Subject['status'][];
  to: Subject['status'];
  /** A condition beyond the status, such as a deadline. */
  guard?: (subject: Subject, now: Date) => boolean;
}

export type TransitionTable<Action extends string, Subject extends Stateful> = Record<
  Action,
  Transition<Subject>
>;

/** The server allows exactly these actions, and the app shows a button for each. */
export function listAllowedActions<Action extends string, Subject extends Stateful>(
  table: TransitionTable<Action, Subject>,
  subject: NoInfer<Subject>,
  actor: UserRole,
  now: Date,
): Action[] {
  return (Object.keys(table) as Action[]).filter((action) => {
    const transition = table[action];
    return (
      transition.actor === actor &&
      transition.from.includes(subject.status) &&
      (transition.guard?.(subject, now) ?? true)
    );
  });
}
