import type {DocumentSnapshot, FieldValue} from 'firebase-admin/firestore';
import type {z} from 'zod';

/** A domain object as it is written: each `…At` field is a Date, which Firestore stores as a Timestamp. */
export type Stored<Value> = {
  [Key in keyof Value]: Key extends `${string}At` ? Date | FieldValue | Extract<Value[Key], null> : Value[Key];
};

/** Returns null if the document does not exist. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot | undefined,
): z.output<Schema> | null {
  return snapshot?.exists ? schema.parse(snapshot.data()) : null;
}
