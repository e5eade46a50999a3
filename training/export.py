"""Exports a checkpoint as an int8 ONNX model, with its vocabulary and model card."""

import argparse
import json
import shutil
import tempfile
from pathlib import Path

import torch
from onnx import TensorProto
from onnxruntime.quantization import QuantType, quantize_dynamic
from torch.optim.swa_utils import AveragedModel

import encoder
from inference import BEAM_WIDTH, InferenceGraph
from layout import INPUT_COLUMN_COUNT, read_json, read_layout
from network import AssistantNetwork

INPUT_NAME = "tokenFeatures"
OUTPUT_NAMES = [
    "intents",
    "intentScores",
    "conceptScores",
    "roleScores",
    "expressions",
    "expressionScores",
]
TRACED_TOKEN_COUNT = 17


def write_onnx_model(network: AssistantNetwork, model_path: Path) -> None:
    traced_input = torch.ones(TRACED_TOKEN_COUNT, INPUT_COLUMN_COUNT, dtype=torch.int32)
    graph = InferenceGraph(network.eval().requires_grad_(False), traced_input)
    with tempfile.TemporaryDirectory() as temporary_directory:
        float_path = Path(temporary_directory) / "float.onnx"
        # The dynamo exporter fixes the token count at TRACED_TOKEN_COUNT without a warning.
        torch.onnx.export(
            torch.jit.trace(graph.eval(), traced_input, check_trace=False),
            (traced_input,),
            float_path,
            dynamo=False,
            opset_version=17,
            input_names=[INPUT_NAME],
            output_names=OUTPUT_NAMES,
            dynamic_axes={INPUT_NAME: {0: "tokenCount"}, "roleScores": {1: "tokenCount"}},
        )
        # A quantized LSTM is not a standard operator. reduce_range avoids saturation on x86.
        quantize_dynamic(
            float_path,
            model_path,
            op_types_to_quantize=["MatMul", "Gather"],
            weight_type=QuantType.QInt8,
            per_channel=True,
            reduce_range=True,
            extra_options={"DefaultTensorType": TensorProto.FLOAT},
        )


def export_model(directory: Path, output_directory: Path) -> None:
    checkpoint = torch.load(directory / "checkpoint.pt")
    network = AssistantNetwork(read_layout(directory))
    average = AveragedModel(network)
    average.load_state_dict(checkpoint["average"])

    output_directory.mkdir(parents=True, exist_ok=True)
    write_onnx_model(average.module, output_directory / "assistant.onnx")
    shutil.copy(directory / "vocabulary.json", output_directory)
    model_card = {
        "parameterCount": sum(parameter.numel() for parameter in network.parameters()),
        "width": encoder.WIDTH,
        "transformerLayerCount": encoder.LAYER_COUNT,
        "beamWidth": BEAM_WIDTH,
        "seed": checkpoint["seed"],
        "trainedExampleCount": checkpoint["trained_example_count"],
        "data": read_json(directory / "sources.json"),
    }
    (output_directory / "modelCard.json").write_text(json.dumps(model_card, indent=2) + "\n")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--directory", type=Path, default=Path(__file__).parent / "output")
    parser.add_argument("--output", type=Path, default=Path(__file__).parent / "output" / "model")
    return parser.parse_args()


if __name__ == "__main__":
    arguments = parse_arguments()
    export_model(arguments.directory, arguments.output)
