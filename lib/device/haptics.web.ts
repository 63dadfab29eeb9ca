// Browsers offer only a coarse buzz, which is worse than nothing on every key.
export const feelTap = () => {};

export const feelSuccess = () => {};

export const feelGoalMet = () => {};
