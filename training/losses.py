"""The loss of each head, and how many of its labels the head predicts."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn

from layout import END_SYMBOL, NO_LABEL, VALUE_COLUMN
from network import AssistantNetwork
from shards import Batch

# Keeps the classifiers from certainty on generated text, which real questions do not resemble.
LABEL_SMOOTHING = 0.02


@dataclass
class HeadResult:
    loss_sum: Tensor
    is_correct: Tensor


def score_classifier(logits: Tensor, labels: Tensor) -> HeadResult:
    loss_sum = nn.functional.cross_entropy(
        logits, labels, reduction="sum", label_smoothing=LABEL_SMOOTHING
    )
    return HeadResult(loss_sum, logits.argmax(-1) == labels)


def score_expressions(
    network: AssistantNetwork, tokens: Tensor, encodings: Tensor, labels: Tensor
) -> HeadResult:
    """A pointer counts as correct at any token whose value equals the target's."""
    has_label = labels != NO_LABEL
    step_count = int(has_label.sum(1).max())
    has_label = has_label[:, :step_count]
    targets = torch.where(has_label, labels[:, :step_count], END_SYMBOL)
    scores = network.decoder(tokens, encodings, targets)

    symbol_ids = -1 - torch.arange(network.decoder.layout.symbol_count).expand(len(tokens), -1)
    choice_ids = torch.cat([symbol_ids, tokens[..., VALUE_COLUMN]], dim=1)
    is_accepted = choice_ids[:, None] == choice_ids.gather(1, targets)[..., None]
    target_scores = scores.masked_fill(~is_accepted, -torch.inf).logsumexp(-1)
    is_step_correct = is_accepted.gather(2, scores.argmax(-1, keepdim=True))[..., 0]
    return HeadResult(-target_scores[has_label].sum(), (is_step_correct | ~has_label).all(1))


def score_batch(network: AssistantNetwork, batch: Batch) -> dict[str, HeadResult]:
    encodings = network.encoder(batch.tokens)
    intent_logits, concept_logits = network.classify_question(encodings)
    has_concept = batch.concepts != NO_LABEL
    has_role = batch.roles != NO_LABEL
    token_intents = batch.intents[:, None].expand_as(has_role)
    role_logits = network.classify_roles(encodings[has_role], token_intents[has_role])
    results = {
        "intent": score_classifier(intent_logits, batch.intents),
        "concept": score_classifier(concept_logits[has_concept], batch.concepts[has_concept]),
        "role": score_classifier(role_logits, batch.roles[has_role]),
    }
    has_expression = batch.expressions[:, 0] != NO_LABEL
    if has_expression.any():
        results["expression"] = score_expressions(
            network,
            batch.tokens[has_expression],
            encodings[has_expression],
            batch.expressions[has_expression],
        )
    return results
