"""Interpolate between a checkpoint and its fine-tuned version, which often scores better than either."""

import argparse
from pathlib import Path

from safetensors.torch import load_file, save_file


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("initial_path", type=Path)
    parser.add_argument("fine_tuned_path", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--fine-tuned-weight", type=float, default=0.8)
    args = parser.parse_args()
    initial_state = load_file(args.initial_path)
    state = {
        name: initial_state[name].lerp(tensor, args.fine_tuned_weight) if tensor.is_floating_point() else tensor
        for name, tensor in load_file(args.fine_tuned_path).items()
    }
    save_file(state, args.output_path)


if __name__ == "__main__":
    main()
