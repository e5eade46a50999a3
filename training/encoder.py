"""Token embeddings, a BiLSTM and transformer layers: one vector for each token."""

import torch
from torch import Tensor, nn

from layout import (
    CATEGORY_COLUMNS,
    CLAUSE_COLUMN,
    LEMMA_COLUMN,
    PROPER_NOUN_SHAPE,
    SENTENCE_COLUMN,
    SHAPE_COLUMN,
    WHOLE_WORD_COLUMN_COUNT,
    WORD_COLUMNS,
    Layout,
)

WIDTH = 128
HEAD_COUNT = 4
HEAD_WIDTH = WIDTH // HEAD_COUNT
LAYER_COUNT = 3
FEED_FORWARD_WIDTH = 256
RELATION_COUNT = 3
TRIGRAM_WEIGHT = 0.4
WORD_DROPOUT = 0.04
PROPER_NOUN_DROPOUT = 0.4


def split_heads(vectors: Tensor) -> Tensor:
    """Converts [batch, length, WIDTH] to [batch, HEAD_COUNT, length, HEAD_WIDTH]."""
    return vectors.reshape(vectors.shape[0], -1, HEAD_COUNT, HEAD_WIDTH).transpose(1, 2)


def attend(queries: Tensor, keys: Tensor, values: Tensor, bias: Tensor | float) -> Tensor:
    """Multi-head attention. queries, keys and values come from split_heads."""
    logits = (queries * HEAD_WIDTH**-0.5) @ keys.transpose(2, 3) + bias
    return (logits.softmax(-1) @ values).transpose(1, 2).flatten(2)


def create_feed_forward() -> nn.Module:
    return nn.Sequential(
        nn.LayerNorm(WIDTH),
        nn.Linear(WIDTH, FEED_FORWARD_WIDTH),
        nn.ReLU(inplace=True),
        nn.Linear(FEED_FORWARD_WIDTH, WIDTH),
    )


def find_relations(tokens: Tensor) -> Tensor:
    """Returns [batch, RELATION_COUNT, length, length]: same lemma, sentence and clause."""
    ids = torch.stack(
        [tokens[..., column] for column in (LEMMA_COLUMN, SENTENCE_COLUMN, CLAUSE_COLUMN)], dim=1
    )
    return (ids[..., :, None] == ids[..., None, :]).float()


def sample_word_mask(tokens: Tensor) -> Tensor:
    """Returns [batch, length, 1], false for every occurrence of a randomly dropped lemma."""
    samples = torch.rand(tokens.shape[:2]).gather(1, tokens[..., LEMMA_COLUMN])
    is_proper_noun = tokens[..., SHAPE_COLUMN] == PROPER_NOUN_SHAPE
    # Dropping a word of a short question would change its meaning too often.
    word_dropout = WORD_DROPOUT * min(2.0, tokens.shape[1] / 24)
    return (samples >= torch.where(is_proper_noun, PROPER_NOUN_DROPOUT, word_dropout))[..., None]


class TokenEmbedding(nn.Module):
    """Sums the vectors of a token's hashed spellings and of its categorical features."""

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.words = nn.Embedding(layout.word_bucket_count, WIDTH, padding_idx=0, sparse=True)
        # An untrained bucket adds nothing, so an unseen word is read from its trigrams.
        nn.init.zeros_(self.words.weight)
        self.categories = nn.Embedding(CATEGORY_COLUMNS.stop * layout.category_value_count, WIDTH)
        nn.init.normal_(self.categories.weight, std=0.03)
        self.norm = nn.LayerNorm(WIDTH)
        self.category_offsets = (
            torch.arange(CATEGORY_COLUMNS.start, CATEGORY_COLUMNS.stop)
            * layout.category_value_count
        )
        self.word_weights = torch.full((WORD_COLUMNS.stop,), TRIGRAM_WEIGHT)
        self.word_weights[:WHOLE_WORD_COLUMN_COUNT] = 1.0

    def forward(self, tokens: Tensor) -> Tensor:
        word_ids = tokens[..., WORD_COLUMNS]
        category_ids = tokens[..., CATEGORY_COLUMNS] + self.category_offsets
        if not self.training:
            words = (self.words(word_ids) * self.word_weights[:, None]).sum(2)
            return self.norm(words + self.categories(category_ids).sum(2))

        # The same sums through embedding_bag, which is faster but has no static ONNX form.
        word_ids = (word_ids * sample_word_mask(tokens)).flatten(0, 1)
        unique_ids, inverse_ids = word_ids.unique(return_inverse=True)
        words = nn.functional.embedding_bag(
            inverse_ids,
            self.words(unique_ids),
            mode="sum",
            per_sample_weights=self.word_weights.expand_as(inverse_ids),
        )
        categories = nn.functional.embedding_bag(
            category_ids.flatten(0, 1), self.categories.weight, mode="sum"
        )
        return self.norm((words + categories).unflatten(0, tokens.shape[:2]))


class RelationalLayer(nn.Module):
    """A pre-norm transformer layer whose heads learn a bias for each token relation."""

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(WIDTH)
        self.projection = nn.Linear(WIDTH, 3 * WIDTH)
        self.output = nn.Linear(WIDTH, WIDTH)
        self.feed_forward = create_feed_forward()
        # Each of the first RELATION_COUNT heads starts with a preference for one relation.
        self.relation_weights = nn.Parameter(3.0 * torch.eye(HEAD_COUNT, RELATION_COUNT))

    def forward(self, states: Tensor, relations: Tensor) -> Tensor:
        queries, keys, values = map(split_heads, self.projection(self.norm(states)).chunk(3, -1))
        length = states.shape[1]
        relation_bias = self.relation_weights @ relations.flatten(2)
        bias = relation_bias.reshape(-1, HEAD_COUNT, length, length)
        states = states + self.output(attend(queries, keys, values, bias))
        return states + self.feed_forward(states)


class Encoder(nn.Module):
    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.embedding = TokenEmbedding(layout)
        self.lstm = nn.LSTM(WIDTH, WIDTH // 2, batch_first=True, bidirectional=True)
        self.lstm_output = nn.Linear(WIDTH, WIDTH)
        self.layers = nn.ModuleList(RelationalLayer() for _ in range(LAYER_COUNT))
        self.norm = nn.LayerNorm(WIDTH)

    def forward(self, tokens: Tensor) -> Tensor:
        """Maps tokens [batch, length, column] to [batch, length, WIDTH]."""
        embeddings = self.embedding(tokens)
        states = embeddings + self.lstm_output(self.lstm(embeddings)[0])
        relations = find_relations(tokens)
        for layer in self.layers:
            states = layer(states, relations)
        return self.norm(states)
