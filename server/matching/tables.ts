export interface MatchingTables {
  availabilities: {
    workerId: string;
    date: string;
    startTime: string | null;
    endTime: string | null;
  };
}
