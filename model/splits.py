"""Deterministic split of the prepared data into training and validation files."""

import zlib
from pathlib import Path

VALIDATION_PERCENT = 2


def is_validation_file(path: Path) -> bool:
    """Hash the stem only, so that a photo, its mask and its matte share one split."""
    return zlib.crc32(path.stem.encode()) % 100 < VALIDATION_PERCENT


def list_training_files(directory: Path, pattern: str = "*.png") -> list[Path]:
    paths = sorted(path for path in directory.rglob(pattern) if not is_validation_file(path))
    if not paths:
        raise FileNotFoundError(f"directory={directory} has no training files that match pattern={pattern}")
    return paths


def list_validation_files(directory: Path, pattern: str = "*.png") -> list[Path]:
    return sorted(path for path in directory.rglob(pattern) if is_validation_file(path))
