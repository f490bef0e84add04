class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A statement on a busy path, turned into SQL once and not at every call. `build(slots, db)` gets
 * a slot for each value that is given: it may ask whether one is there, and never what it is.
 * Returns `(db, values) => rows`.
 */
export function compiledOnce(build) {
  const variants = new Map();

  function variantFor(db, names) {
    const key = names.join();
    if (!variants.has(key)) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      variants.set(key, build(slots, db).compile(db));
    }
    return variants.get(key);
  }

  return async (db, values) => {
    const given = Object.keys(values).filter((name) => values[name] !== undefined);
    const statement = variantFor(db, given);
    const parameters = statement.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    const { rows } = await db.executeQuery({ ...statement, parameters });
    return rows;
  };
}
