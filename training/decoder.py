"""A pointer decoder that writes a postfix expression over symbols and the question's numbers."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from encoder import WIDTH, attend, create_feed_forward, split_heads
from layout import END_SYMBOL, START_SYMBOL, VALUE_COLUMN, Layout

MASKED_LOGIT = -1e4


class Memory(NamedTuple):
    """What every decoding step reads. A choice is a symbol or a token, in that order."""

    choice_inputs: Tensor
    choice_keys: Tensor
    choice_arities: Tensor
    is_slot: Tensor
    is_selectable: Tensor
    attention_keys: Tensor
    attention_values: Tensor


class ExpressionDecoder(nn.Module):
    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.layout = layout
        self.symbol_arities = torch.tensor(layout.symbol_arities)
        self.symbol_inputs = nn.Embedding(layout.symbol_count, WIDTH)
        self.symbol_keys = nn.Embedding(layout.symbol_count, WIDTH)
        nn.init.normal_(self.symbol_keys.weight, std=0.3)
        self.token_projection = nn.Linear(WIDTH, 4 * WIDTH)
        self.initial_state = nn.Linear(WIDTH, WIDTH)
        self.gru = nn.GRUCell(WIDTH, WIDTH)
        self.state_projection = nn.Linear(2 * WIDTH, WIDTH)
        self.attention_query = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, WIDTH))
        self.attention_output = nn.Linear(WIDTH, WIDTH)
        self.feed_forward = create_feed_forward()
        self.norm = nn.LayerNorm(WIDTH)
        self.reuse_logit = nn.Linear(WIDTH, 1)

    def create_memory(self, tokens: Tensor, encodings: Tensor) -> Memory:
        def prepend(symbol_values: Tensor, token_values: Tensor) -> Tensor:
            batch_values = symbol_values.expand(tokens.shape[0], *symbol_values.shape)
            return torch.cat([batch_values, token_values], dim=1)

        inputs, keys, attention_keys, attention_values = self.token_projection(encodings).chunk(
            4, -1
        )
        is_slot = (tokens[..., VALUE_COLUMN] > 0).float()
        symbol_indexes = torch.arange(self.layout.symbol_count)
        return Memory(
            choice_inputs=prepend(self.symbol_inputs.weight, inputs),
            choice_keys=prepend(self.symbol_keys.weight, keys).transpose(1, 2) * WIDTH**-0.5,
            choice_arities=torch.cat([self.symbol_arities, torch.zeros_like(tokens[0, :, 0])]),
            is_slot=prepend(torch.zeros(self.layout.symbol_count), is_slot)[:, None],
            is_selectable=prepend((symbol_indexes != START_SYMBOL).float(), is_slot)[:, None] > 0,
            attention_keys=split_heads(attention_keys),
            attention_values=split_heads(attention_values),
        )

    def create_initial_state(self, encodings: Tensor) -> Tensor:
        return self.initial_state(encodings[:, 0]).tanh()

    def score_choices(
        self, memory: Memory, states: Tensor, is_used: Tensor, stack_depths: Tensor
    ) -> Tensor:
        """Returns log probabilities [batch, row, choice]; a row is a step or a beam entry."""
        unused_slot_sum = (memory.is_slot * (1 - is_used)) @ memory.choice_inputs
        states = self.state_projection(torch.cat([states, 0.5 * unused_slot_sum], dim=-1))
        queries = split_heads(self.attention_query(states))
        states = states + self.attention_output(
            attend(queries, memory.attention_keys, memory.attention_values, bias=0.0)
        )
        states = self.norm(states + self.feed_forward(states))
        logits = states @ memory.choice_keys + self.reuse_logit(states) * is_used * memory.is_slot

        # An operator needs its operands on the stack, and the end symbol needs exactly one.
        depths = stack_depths[..., None]
        is_end = torch.arange(memory.choice_arities.shape[0]) == END_SYMBOL
        is_valid = (depths >= memory.choice_arities) & ~(is_end & (depths > 1))
        return torch.where(is_valid & memory.is_selectable, logits, MASKED_LOGIT).log_softmax(-1)

    def forward(self, tokens: Tensor, encodings: Tensor, targets: Tensor) -> Tensor:
        """Returns log probabilities [batch, step, choice], with targets as the decoder's input."""
        memory = self.create_memory(tokens, encodings)
        previous = nn.functional.pad(targets[:, :-1], (1, 0), value=START_SYMBOL)
        previous_one_hot = nn.functional.one_hot(previous, len(memory.choice_arities)).float()
        state = self.create_initial_state(encodings)
        states = []
        for step_input in (previous_one_hot @ memory.choice_inputs).unbind(1):
            state = self.gru(step_input, state)
            states.append(state)
        is_used = previous_one_hot.cumsum(1).clamp(max=1)
        stack_depths = (1 - memory.choice_arities[previous]).cumsum(1) - 1
        return self.score_choices(memory, torch.stack(states, dim=1), is_used, stack_depths)
