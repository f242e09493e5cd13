/** Of `fields`, those whose form value is no longer what the form opened with. */
export function onlyChanged<Fields extends object>(
  fields: Fields,
  values: Record<keyof Fields, unknown>,
  opening: Record<keyof Fields, unknown>,
): Partial<Fields> {
  const changed = Object.entries(fields).filter(([name]) => {
    const key = name as keyof Fields;
    return JSON.stringify(values[key]) !== JSON.stringify(opening[key]);
  });
  return Object.fromEntries(changed) as Partial<Fields>;
}
