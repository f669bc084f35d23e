export const withChangeAt = (list, index, changes) =>
  list.map((entry, at) => (at === index ? { ...entry, ...changes } : entry));

export const withoutIndex = (list, index) =>
  list.filter((_, at) => at !== index);
