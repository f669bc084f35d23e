import { formatDay, weekOf } from '@zonebook/domain/time';

/** "Amira K." for Amira Khan. */
function shortName(name) {
  const [first, ...others] = name.split(' ');

  return others.length > 0 ? `${first} ${[...others.at(-1)][0]}.` : first;
}

const columnFor = (technician, day) => ({
  day,
  technicianId: technician.id,
  technicianName: technician.name,
});

/** Someone who is no longer an active technician keeps a column while they have a job in it. */
export function dayColumns(day, technicians, jobs) {
  const everyone = new Map(
    [...technicians, ...jobs.map(job => job.technician)].map(person => [
      person.id,
      person,
    ]),
  );

  const shortNames = [...everyone.values()].map(({ name }) => shortName(name));
  const isUnique = name =>
    shortNames.filter(other => other === shortName(name)).length === 1;

  return [...everyone.values()].map(technician => ({
    ...columnFor(technician, day),
    title: isUnique(technician.name)
      ? shortName(technician.name)
      : technician.name,
    hint: `Show the week of ${technician.name}`,
  }));
}

export const weekColumns = (day, technician) =>
  weekOf(day).map(each => ({
    ...columnFor(technician, each),
    title: formatDay(each, 'EEE d'),
    hint: `Show everyone on ${formatDay(each, 'EEEE d MMMM')}`,
  }));
