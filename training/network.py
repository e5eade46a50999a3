"""The assistant's network: one encoder, with intent, concept, role and expression heads."""

import torch
from torch import Tensor, nn

from decoder import ExpressionDecoder
from encoder import FEED_FORWARD_WIDTH, WIDTH, Encoder
from layout import Layout


class AssistantNetwork(nn.Module):
    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.encoder = Encoder(layout)
        self.decoder = ExpressionDecoder(layout)
        self.question_hidden = nn.Linear(2 * WIDTH, FEED_FORWARD_WIDTH)
        self.intent_head = nn.Linear(FEED_FORWARD_WIDTH, layout.intent_count)
        self.concept_head = nn.Linear(FEED_FORWARD_WIDTH, layout.concept_count)
        self.role_hidden = nn.Linear(WIDTH, FEED_FORWARD_WIDTH)
        self.role_intents = nn.Embedding(layout.intent_count, FEED_FORWARD_WIDTH)
        nn.init.normal_(self.role_intents.weight, std=0.3)
        self.role_head = nn.Linear(FEED_FORWARD_WIDTH, layout.role_count)

    def classify_question(self, encodings: Tensor) -> tuple[Tensor, Tensor]:
        """Returns intent and concept logits, from the start token and the maximum over tokens."""
        pooled = torch.cat([encodings[:, 0], 0.5 * encodings.max(1).values], dim=-1)
        hidden = self.question_hidden(pooled).relu()
        return self.intent_head(hidden), self.concept_head(hidden)

    def classify_roles(self, token_encodings: Tensor, intents: Tensor) -> Tensor:
        """Returns the role logits of each token, given an intent. The arguments broadcast."""
        hidden = self.role_hidden(token_encodings) + self.role_intents(intents)
        return self.role_head(hidden.relu())
