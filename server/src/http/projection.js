const SCALAR_TYPES = ['string', 'number', 'boolean', 'enum', 'literal', 'null'];

/** JSON.stringify gives the same text, but takes half as long again to reach it through `toJSON`. */
const formatTimestamp = value => (value instanceof Date ? value.toISOString() : value);

function createObjectProjection(shape) {
  const properties = Object.entries(shape).map(([key, schema]) => ({key, project: createProjection(schema)}));
  // A copy of the template has every property from the start, so filling it reallocates nothing.
  const template = Object.fromEntries(properties.map(({key}) => [key, undefined]));
  return value => {
    const result = {...template};
    for (const {key, project} of properties) {
      result[key] = project(value[key]);
    }
    return result;
  };
}

function createUnionProjection({discriminator, options}) {
  const projections = new Map(
    options.flatMap(option => [...option.shape[discriminator].values].map(tag => [tag, createProjection(option)])),
  );
  return value => projections.get(value[discriminator])(value);
}

/**
 * Compiles a zod schema into a function that copies only the declared properties of a value. Unlike `schema.parse`
 * it checks no formats, which keeps long lists cheap.
 */
export function createProjection(schema) {
  const {def} = schema;
  if (SCALAR_TYPES.includes(def.type)) {
    return def.format === 'datetime' ? formatTimestamp : value => value;
  }
  if (def.innerType) {
    const project = createProjection(def.innerType);
    return value => (value === null || value === undefined ? value : project(value));
  }
  if (def.type === 'object') {
    return createObjectProjection(schema.shape);
  }
  if (def.type === 'array') {
    const project = createProjection(def.element);
    return values => values.map(value => project(value));
  }
  if (def.discriminator) {
    return createUnionProjection(def);
  }
  throw new Error(`a response schema cannot contain the zod type ${def.type}`);
}
