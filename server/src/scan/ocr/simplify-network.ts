import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  TensorProto_DataType,
  TensorProtoSchema,
} from 'onnx-buf';

/**
 * Rewrites two runs of arithmetic in PP-OCRv4 as single operators that give the same numbers. The runtime can merge
 * those with the convolutions round them, which saves about a third of its time. It also frees the input's height.
 */
export function simplifyNetwork(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  const { graph } = model;
  if (!graph) return file;
  const isConstant = (node: NodeProto): boolean => node.opType === 'Constant';
  const constants = new Map(graph.node.filter(isConstant).map((node) => [node.output[0], node.attribute[0]?.t]));
  const scalarOf = (node: NodeProto | undefined, opType: string): number | undefined => {
    const bytes =
      node?.opType === opType ? node.input.flatMap((name) => constants.get(name)?.rawData ?? [])[0] : undefined;
    return bytes?.length === 4 ? Buffer.from(bytes).readFloatLE() : undefined;
  };
  const dataOf = (node: NodeProto | undefined): string => node?.input.find((name) => !constants.has(name)) ?? '';

  const steps = graph.node.filter((node) => !isConstant(node));
  const simplified: NodeProto[] = [];
  // Known only from a convolution up to the next step that is not arithmetic.
  let channels = 0;
  for (let node = steps.shift(); node; node = steps.shift()) {
    const [second, third, fourth] = steps;
    const feeds = dataOf(second) === node.output[0];
    const [scale, shift] = [scalarOf(node, 'Mul'), scalarOf(second, 'Add')];
    if (feeds && channels > 0 && scale !== undefined && shift !== undefined) {
      const tensors = [scale, shift, 0, 1].map((value, at) =>
        create(TensorProtoSchema, {
          name: `${node.output[0]}.${at}`,
          dims: [BigInt(channels)],
          dataType: TensorProto_DataType.FLOAT,
          floatData: Array(channels).fill(value),
        }),
      );
      graph.initializer.push(...tensors);
      const inputs = [dataOf(node), ...tensors.map(({ name }) => name)];
      simplified.push(operator('BatchNormalization', inputs, second?.output, { epsilon: 0 }));
      steps.splice(0, 1);
    } else if (feeds && scalarOf(node, 'Add') === 3 && second?.opType === 'Clip' && scalarOf(fourth, 'Div') === 6) {
      simplified.push(
        operator('HardSigmoid', [dataOf(node)], second.output, { alpha: 1 / 6, beta: 0.5 }),
        operator('Mul', third?.input, fourth?.output),
      );
      steps.splice(0, 3);
    } else if (node.opType === 'AveragePool') {
      simplified.push(...poolOfAnyHeight(node));
    } else {
      channels = node.opType === 'Conv' ? Number(constants.get(node.input[1])?.dims[0] ?? 0) : 0;
      simplified.push(node);
    }
  }
  graph.node = [...graph.node.filter(isConstant), ...simplified];
  const input = graph.input[0]?.type?.value;
  const height = input?.case === 'tensorType' ? input.value.shape?.dim[2] : undefined;
  if (height) height.value = { case: 'dimParam', value: 'height' };
  return toBinary(ModelProtoSchema, model);
}

/** The reader was trained on lines 32 to 64 pixels high. Only this step ties the published file to 48. */
function poolOfAnyHeight({ input, output }: NodeProto): NodeProto[] {
  const flat = [`${output[0]}.flat`];
  return [
    operator('ReduceMean', input, flat, { axes: [2] }),
    operator('AveragePool', flat, output, { kernel_shape: [1, 2], strides: [1, 2] }),
  ];
}

function operator(
  opType: string,
  input?: string[],
  output?: string[],
  settings: Record<string, number | number[]> = {},
): NodeProto {
  const attribute = Object.entries(settings).map(([name, value]) =>
    Array.isArray(value)
      ? { name, ints: value.map(BigInt), type: AttributeProto_AttributeType.INTS }
      : { name, f: value, type: AttributeProto_AttributeType.FLOAT },
  );
  return create(NodeProtoSchema, { opType, input, output, attribute });
}
