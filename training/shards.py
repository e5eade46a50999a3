"""Reads the shards that training/generator/writeShard.ts writes, as length-bucketed batches."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from layout import INPUT_COLUMN_COUNT, Layout

BATCH_TOKEN_COUNT = 1500
# Token count, intent and concept. The expression's choices follow them.
EXAMPLE_HEADER_COUNT = 3


@dataclass
class Batch:
    tokens: Tensor
    roles: Tensor
    intents: Tensor
    concepts: Tensor
    expressions: Tensor


def read_batches(path: Path, layout: Layout, seed: int) -> Iterator[Batch]:
    """Yields every example once, in random order. Questions in a batch have equal length."""
    data = np.fromfile(path, dtype="<u2")
    example_count = int(data[0])
    examples_end = 1 + example_count * (EXAMPLE_HEADER_COUNT + layout.max_expression_length)
    examples = data[1:examples_end].reshape(example_count, -1).astype(np.int64)
    token_rows = data[examples_end:].reshape(-1, INPUT_COLUMN_COUNT + 1)
    lengths = examples[:, 0]
    offsets = lengths.cumsum() - lengths

    index_groups = []
    for length in np.unique(lengths):
        indexes = np.flatnonzero(lengths == length)
        index_groups += np.array_split(indexes, -(-len(indexes) * length // BATCH_TOKEN_COUNT))

    for group_index in np.random.default_rng(seed).permutation(len(index_groups)):
        indexes = index_groups[group_index]
        row_indexes = offsets[indexes, None] + np.arange(lengths[indexes[0]])
        rows = torch.from_numpy(token_rows[row_indexes].astype(np.int64))
        labels = torch.from_numpy(examples[indexes])
        yield Batch(
            tokens=rows[..., :INPUT_COLUMN_COUNT],
            roles=rows[..., INPUT_COLUMN_COUNT],
            intents=labels[:, 1],
            concepts=labels[:, 2],
            expressions=labels[:, EXAMPLE_HEADER_COUNT:],
        )
