type Move<State> = { from: readonly State[]; to: State };

/** Every legal move between the states of one kind of thing, by its name. */
export type Moves<State> = Record<string, Move<State>>;

export const startsFrom = <State>({ from }: Move<State>, state: State) => from.includes(state);

/** An active post is expired from its last moment on, whether or not that has been recorded yet. */
export const statusAt = <Status extends string>(
  { status, expiresAt }: { status: Status; expiresAt: Date | null },
  now: Date,
): Status | 'expired' => (status === 'active' && expiresAt && expiresAt <= now ? 'expired' : status);
