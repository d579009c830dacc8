import type {LiveSource} from '../src/services/api/liveSource';

export function readFirstValue<Value>(source: LiveSource<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = source.subscribe({
      next(value) {
        unsubscribe();
        resolve(value);
      },
      error: reject,
    });
  });
}
