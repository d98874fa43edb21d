// SCAFFOLD(planning)
/** One user's profile, situation and priced holdings, without name, handle, IDs or notes. */
export type Investor = object;
