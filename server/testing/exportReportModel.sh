#!/usr/bin/env bash
# Makes a 4-bit ONNX export of the report model's published weights, laid out as the hub's own is.
# Usage: exportReportModel.sh FOLDER
set -euo pipefail
export=${1:?Name the folder to write the export to.}
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

python3 -m venv "$work/venv"
PATH="$work/venv/bin:$PATH"
pip install -q torch==2.13.0 onnxruntime-genai onnx onnx-ir transformers
hf download --quiet HuggingFaceTB/SmolLM2-360M-Instruct --local-dir "$work/published" \
  model.safetensors config.json generation_config.json tokenizer.json tokenizer_config.json
python -m onnxruntime_genai.models.builder -i "$work/published" -o "$work/built" -c "$work/cache" \
  -p int4 -e cpu --extra_options hf_token=false

mkdir -p "$export/onnx"
cp "$work"/published/*.json "$export"
python - "$work/built/model.onnx" "$export/onnx/model_q4.onnx" <<'PYTHON'
import onnx, sys

HEAD_SIZE = 64
model = onnx.load(sys.argv[1])
# transformers.js sizes its first, empty cache from these inputs, which the builder leaves open.
for port in model.graph.input:
    if port.name.startswith("past_key_values"):
        port.type.tensor_type.shape.dim[3].dim_value = HEAD_SIZE
onnx.save(model, sys.argv[2])
PYTHON
