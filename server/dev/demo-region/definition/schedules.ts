/** Hours count from the start of the service date and may exceed 24. `endHour` is exclusive. */
type Period = [startHour: number, endHour: number, headwayMinutes: number];

/** Monday first. */
export const SERVICE_DAYS = {
  daily: [1, 1, 1, 1, 1, 1, 1],
  weekday: [1, 1, 1, 1, 1, 0, 0],
  weekend: [0, 0, 0, 0, 0, 1, 1],
};

export type Schedule = Partial<Record<keyof typeof SERVICE_DAYS, Period[]>>;

export const SCHEDULES = {
  tram: {
    weekday: [
      [5, 7, 12],
      [7, 20, 6],
      [20, 24.75, 15],
    ],
    weekend: [
      [5, 9, 15],
      [9, 21, 8],
      [21, 24.75, 15],
    ],
  },
  frequentBus: {
    weekday: [
      [5.5, 20.5, 10],
      [20.5, 24.5, 20],
    ],
    weekend: [[6, 24.5, 15]],
  },
  bus: {
    weekday: [
      [6, 20, 15],
      [20, 22.5, 30],
    ],
    weekend: [[7, 22.5, 20]],
  },
  night: { daily: [[0, 5.5, 20]] },
  coach: {
    weekday: [
      [6, 9, 30],
      [9, 16, 60],
      [16, 19, 30],
      [19, 23, 60],
    ],
    weekend: [[7, 23, 60]],
  },
  localTrain: { daily: [[5, 24.5, 30]] },
  regionalTrain: { daily: [[5.75, 23, 60]] },
  intercityTrain: { daily: [[6.25, 23, 60]] },
} satisfies Record<string, Schedule>;

export type ScheduleName = keyof typeof SCHEDULES;
