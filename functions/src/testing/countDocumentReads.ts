import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

// firebase-admin exports AggregateQuery as a type only.
const aggregateQueryPrototype = Object.getPrototypeOf(new Firestore().collection('any').count());

// DocumentReference.get is absent because it calls Firestore.getAll.
const READ_METHODS: [object, string][] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [aggregateQueryPrototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

/** As Firestore bills them: a missing document, an empty result and a count are one read each. */
function countReads(result: unknown) {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

/** Counts the documents that this process reads while `operation` runs. */
export async function countDocumentReads(operation: () => Promise<unknown>) {
  let readCount = 0;
  const restoreFunctions = READ_METHODS.map(([prototype, methodName]) => {
    const readMethod = Reflect.get(prototype, methodName);
    Reflect.set(prototype, methodName, async function (this: unknown, ...parameters: unknown[]) {
      const result = await readMethod.apply(this, parameters);
      readCount += countReads(result);
      return result;
    });
    return () => Reflect.set(prototype, methodName, readMethod);
  });

  try {
    await operation();
    return readCount;
  } finally {
    restoreFunctions.forEach(restoreMethod => restoreMethod());
  }
}
