import { ByteBuffer } from 'flatbuffers';

// Field indices of the TensorFlow Lite FlatBuffer schema (schema.fbs).
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_TENSORS = 0;
const SUBGRAPH_OUTPUTS = 2;
const SUBGRAPH_OPERATORS = 3;
const TENSOR_NAME = 3;
const OPERATOR_INPUTS = 1;
const OPERATOR_OUTPUTS = 2;

/** Size of a vector's length prefix, and of the integers and table offsets that follow it. */
const ELEMENT_BYTES = 4;

/** Returns the byte position of the offset that a table stores for the field. */
function getFieldPosition(buffer: ByteBuffer, table: number, fieldIndex: number): number {
  // A vtable starts with two 16-bit sizes, followed by one 16-bit entry per field.
  return table + buffer.__offset(table, 4 + 2 * fieldIndex);
}

function listElementPositions(buffer: ByteBuffer, table: number, fieldIndex: number): number[] {
  const field = getFieldPosition(buffer, table, fieldIndex);
  const firstElement = buffer.__vector(field);
  return Array.from(
    { length: buffer.__vector_len(field) },
    (_, index) => firstElement + index * ELEMENT_BYTES,
  );
}

function readIntegers(buffer: ByteBuffer, table: number, fieldIndex: number): number[] {
  return listElementPositions(buffer, table, fieldIndex).map((position) =>
    buffer.readInt32(position),
  );
}

function readTables(buffer: ByteBuffer, table: number, fieldIndex: number): number[] {
  return listElementPositions(buffer, table, fieldIndex).map((position) =>
    buffer.__indirect(position),
  );
}

/** Overwrites a vector in place with values, which must not be longer than it. */
function writeIntegers(
  buffer: ByteBuffer,
  table: number,
  fieldIndex: number,
  values: number[],
): void {
  const firstElement = buffer.__vector(getFieldPosition(buffer, table, fieldIndex));
  buffer.writeInt32(firstElement - ELEMENT_BYTES, values.length);
  values.forEach((value, index) => buffer.writeInt32(firstElement + index * ELEMENT_BYTES, value));
}

function writeTables(
  buffer: ByteBuffer,
  table: number,
  fieldIndex: number,
  tables: number[],
): void {
  const firstElement = buffer.__vector(getFieldPosition(buffer, table, fieldIndex));
  const offsets = tables.map((target, index) => target - (firstElement + index * ELEMENT_BYTES));
  writeIntegers(buffer, table, fieldIndex, offsets);
}

/** Returns the operators that outputs depend on, in execution order. */
function findRequiredOperators(buffer: ByteBuffer, subgraph: number, outputs: number[]): number[] {
  const requiredTensors = new Set(outputs);
  const requiredOperators: number[] = [];
  for (const operator of readTables(buffer, subgraph, SUBGRAPH_OPERATORS).reverse()) {
    const results = readIntegers(buffer, operator, OPERATOR_OUTPUTS);
    if (!results.some((tensor) => requiredTensors.has(tensor))) continue;
    readIntegers(buffer, operator, OPERATOR_INPUTS).forEach((input) => requiredTensors.add(input));
    requiredOperators.unshift(operator);
  }
  return requiredOperators;
}

/**
 * Returns a copy of a .tflite model without the output outputName and the operators that only it
 * needs. Only two lists are shortened, so every weight keeps its bytes.
 */
export function removeModelOutput(model: Uint8Array, outputName: string): Uint8Array {
  const buffer = new ByteBuffer(new Uint8Array(model));
  const [subgraph] = readTables(buffer, buffer.__indirect(0), MODEL_SUBGRAPHS);
  if (subgraph === undefined) throw new Error('model has 0 subgraphs; expected at least 1.');

  const tensorNames = readTables(buffer, subgraph, SUBGRAPH_TENSORS).map((tensor) =>
    buffer.__string(getFieldPosition(buffer, tensor, TENSOR_NAME)),
  );
  const outputs = readIntegers(buffer, subgraph, SUBGRAPH_OUTPUTS);
  const retainedOutputs = outputs.filter((tensor) => tensorNames[tensor] !== outputName);
  if (retainedOutputs.length === outputs.length) {
    throw new Error(`model has no output named ${outputName}.`);
  }

  const retainedOperators = findRequiredOperators(buffer, subgraph, retainedOutputs);
  writeIntegers(buffer, subgraph, SUBGRAPH_OUTPUTS, retainedOutputs);
  writeTables(buffer, subgraph, SUBGRAPH_OPERATORS, retainedOperators);
  return buffer.bytes();
}
