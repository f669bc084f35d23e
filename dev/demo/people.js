export const DEMO_PASSWORD = 'northgate';

const person = (role, name, phone) => ({
  role,
  name,
  phone,
  email: `${name.split(' ')[0].toLowerCase()}@northgate.example`,
});

/** The invented staff of the demo company. */
export const PEOPLE = {
  nora: person('admin', 'Nora Gate', '+447700900801'),
  priya: person('manager', 'Priya Shah', '+447700900802'),
  amira: person('technician', 'Amira Khan', '+447700900803'),
  tom: person('technician', 'Tom Baker', '+447700900804'),
  luc: person('technician', 'Luc Favre', '+447700900805'),
  owen: person('office', 'Owen Price', '+447700900806'),
};
