// Makes random ids. The phone's engine has no `crypto`, so uuid is handed its random bytes.
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const ID_BYTES = 16;

// An import asks for ids by the hundred thousand, so one native call serves many.
const pool = new Uint8Array(ID_BYTES * 256);
let used = pool.length;

export function newId(): string {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  used += ID_BYTES;
  return v4({ random: pool.subarray(used - ID_BYTES, used) });
}
