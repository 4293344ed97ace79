"""Quality measures of a predicted alpha mask. Masks are uint8, and 255 is subject."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

SUBJECT_THRESHOLD = 128
BAND_RADIUS_FRACTION = 0.01
MIN_USABLE_IOU = 0.9


@dataclass(frozen=True)
class Scores:
    iou: float
    boundary_iou: float
    # Mean absolute alpha difference, in [0, 1], within the expected mask's band.
    edge_error: float
    # The share of the predicted subject, outside its band, whose alpha is exactly 255.
    opaque_fraction: float


def compute_band(subject: np.ndarray) -> np.ndarray:
    """Return the pixels whose square neighborhood holds both subject and background."""
    radius = max(1, round(BAND_RADIUS_FRACTION * math.hypot(*subject.shape)))
    kernel = np.ones((2 * radius + 1, 2 * radius + 1), np.uint8)
    mask = subject.astype(np.uint8)
    return cv2.dilate(mask, kernel) != cv2.erode(mask, kernel)


def compute_iou(first: np.ndarray, second: np.ndarray) -> float:
    union = np.count_nonzero(first | second)
    return float(np.count_nonzero(first & second) / union) if union else 1.0


def compute_scores(alpha: np.ndarray, expected_alpha: np.ndarray) -> Scores:
    subject, expected_subject = alpha >= SUBJECT_THRESHOLD, expected_alpha >= SUBJECT_THRESHOLD
    band, expected_band = compute_band(subject), compute_band(expected_subject)
    edge_differences = cv2.absdiff(alpha, expected_alpha)[expected_band]
    interior_alpha = alpha[subject & ~band]
    return Scores(
        iou=compute_iou(subject, expected_subject),
        boundary_iou=compute_iou(subject & band, expected_subject & expected_band),
        edge_error=float(edge_differences.mean() / 255) if edge_differences.size else 0.0,
        opaque_fraction=float((interior_alpha == 255).mean()) if interior_alpha.size else 1.0,
    )
