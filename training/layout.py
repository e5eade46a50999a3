"""The tensor layout, which the TypeScript generator writes beside its shards."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

# Columns of a token row. They match src/assistant/encoding/encodeQuestion.ts.
WORD_COLUMNS = slice(0, 10)
WHOLE_WORD_COLUMN_COUNT = 3
CATEGORY_COLUMNS = slice(10, 19)
SHAPE_COLUMN = 11
LEMMA_COLUMN = 19
SENTENCE_COLUMN = 20
CLAUSE_COLUMN = 21
# Nonzero for a token that an expression can point at; equal values have equal ids.
VALUE_COLUMN = 22
INPUT_COLUMN_COUNT = 23

# Value of SHAPE_COLUMN for a capitalized word inside a sentence.
PROPER_NOUN_SHAPE = 3

# Indexes in EXPRESSION_SYMBOLS. An index of symbol_count or more points at a token.
START_SYMBOL = 0
END_SYMBOL = 1

# Label value that the loss ignores.
NO_LABEL = 0xFFFF


@dataclass(frozen=True)
class Layout:
    word_bucket_count: int
    category_value_count: int
    intent_count: int
    role_count: int
    concept_count: int
    max_expression_length: int
    symbol_arities: list[int]

    @property
    def symbol_count(self) -> int:
        return len(self.symbol_arities)


def read_json(path: Path) -> dict[str, Any]:
    return json.loads(path.read_text())


def read_layout(data_directory: Path) -> Layout:
    fields = read_json(data_directory / "layout.json")
    return Layout(
        word_bucket_count=fields["wordBucketCount"],
        category_value_count=fields["categoryValueCount"],
        intent_count=fields["intentCount"],
        role_count=fields["roleCount"],
        concept_count=fields["conceptCount"],
        max_expression_length=fields["maxExpressionLength"],
        symbol_arities=fields["symbolArities"],
    )
