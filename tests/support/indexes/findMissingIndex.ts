import deployedConfig from '../../../firestore.indexes.json';

const EQUALITY_MODES = {
  EQUAL: 'ASCENDING',
  IN: 'ASCENDING',
  IS_NULL: 'ASCENDING',
  ARRAY_CONTAINS: 'CONTAINS',
  ARRAY_CONTAINS_ANY: 'CONTAINS',
};

const DOCUMENT_ID_PATH = '__name__';

function listFilters(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ path: field.fieldPath, equalityMode: EQUALITY_MODES[op] }];
}

/** Returns the index fields that a query needs, as `<path> <mode>`. */
function listRequiredFields({ where, orderBy = [] }, aggregations) {
  const filters = listFilters(where).filter(({ path }) => path !== DOCUMENT_ID_PATH);
  const equalities = filters.filter((filter) => filter.equalityMode);
  const rangePaths = filters.filter((filter) => !filter.equalityMode).map(({ path }) => path);
  const sumPaths = aggregations.flatMap(({ sum }) => sum?.field.fieldPath ?? []);

  const directions = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  const implicitDirection = orderBy.at(-1)?.direction ?? 'ASCENDING';
  directions.delete(DOCUMENT_ID_PATH);
  for (const path of [...rangePaths.sort(), ...sumPaths]) {
    if (!directions.has(path)) directions.set(path, implicitDirection);
  }
  return {
    equalityFields: equalities.map(({ path, equalityMode }) => `${path} ${equalityMode}`).sort(),
    sortFields: [...directions].map(([path, direction]) => `${path} ${direction}`),
  };
}

function isExempt(config, collectionId, field) {
  return config.fieldOverrides.some(
    ({ collectionGroup, fieldPath, indexes }) =>
      collectionGroup === collectionId &&
      indexes.length === 0 &&
      [`${fieldPath} `, `${fieldPath}.`].some((prefix) => field.startsWith(prefix)),
  );
}

/**
 * Returns the index that hosted Firestore would need for a query request and `config` lacks, or
 * null. The emulator answers every query, so only this check notices a missing index.
 */
export function findMissingIndex(request, config = deployedConfig) {
  const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
  const { collectionId } = structuredQuery.from[0];
  const { equalityFields, sortFields } = listRequiredFields(structuredQuery, aggregations);
  const requiredFields = [...equalityFields, ...sortFields];

  // Firestore merges its automatic single-field indexes for any number of equality filters.
  const usesSingleFieldIndexes = sortFields.length === 0 || requiredFields.length === 1;
  const hasExemptField = requiredFields.some((field) => isExempt(config, collectionId, field));
  if (usesSingleFieldIndexes && !hasExemptField) return null;

  const hasCompositeIndex = config.indexes.some(({ collectionGroup, fields }) => {
    const names = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
    const leadingNames = names.splice(0, equalityFields.length).sort();
    return (
      collectionGroup === collectionId &&
      [...leadingNames, ...names].join() === requiredFields.join()
    );
  });
  return hasCompositeIndex ? null : `${collectionId}: ${requiredFields.join(', ')}`;
}

export function listMissingIndexes(requests) {
  return [...new Set(requests.flatMap((request) => findMissingIndex(request) ?? []))];
}
