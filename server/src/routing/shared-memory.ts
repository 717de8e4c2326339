export function copyToSharedMemory<Values extends NodeJS.TypedArray>(values: Values): Values {
  const buffer = new SharedArrayBuffer(values.byteLength);
  new Uint8Array(buffer).set(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
  const ArrayType = values.constructor as new (buffer: SharedArrayBuffer) => Values;
  return new ArrayType(buffer);
}
