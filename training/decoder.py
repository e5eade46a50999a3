"""A pointer decoder that writes a postfix expression over symbols and the question's numbers."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn

from encoder import WIDTH, attend, create_feed_forward, split_heads
from layout import END_SYMBOL, START_SYMBOL, VALUE_COLUMN, Layout

MASKED_LOGIT = -1e4


@dataclass
class Memory:
    """What every decoding step reads. A choice is a symbol or a token, in that order."""

    choice_inputs: Tensor
    choice_keys: Tensor
    choice_arities: Tensor
    is_slot: Tensor
    is_selectable: Tensor
    attention_keys: Tensor
    attention_values: Tensor
    initial_state: Tensor


def step_gru(gru: nn.GRUCell, inputs: Tensor, states: Tensor) -> Tensor:
    """Equals gru(inputs, states), but exports as MatMul: the quantizer fails on a reused Gemm."""
    input_gates = (inputs @ gru.weight_ih.T + gru.bias_ih).chunk(3, -1)
    state_gates = (states @ gru.weight_hh.T + gru.bias_hh).chunk(3, -1)
    reset = (input_gates[0] + state_gates[0]).sigmoid()
    update = (input_gates[1] + state_gates[1]).sigmoid()
    candidate = (input_gates[2] + reset * state_gates[2]).tanh()
    return candidate + update * (states - candidate)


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
            initial_state=self.initial_state(encodings[:, 0]).tanh(),
        )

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
        state = memory.initial_state
        states = []
        for step_input in (previous_one_hot @ memory.choice_inputs).unbind(1):
            state = self.gru(step_input, state)
            states.append(state)
        is_used = previous_one_hot.cumsum(1).clamp(max=1)
        stack_depths = (1 - memory.choice_arities[previous]).cumsum(1) - 1
        return self.score_choices(memory, torch.stack(states, dim=1), is_used, stack_depths)

    def search(self, tokens: Tensor, encodings: Tensor, beam_width: int) -> tuple[Tensor, Tensor]:
        """Beam search for one question. Returns choices [beam, step] and log probabilities."""
        memory = self.create_memory(tokens, encodings)
        choice_count = memory.choice_arities.shape[0]
        choice_indexes = torch.arange(choice_count)
        finished_scores = (choice_indexes != END_SYMBOL).float() * MASKED_LOGIT
        choice_inputs = memory.choice_inputs[0]

        sequences = torch.full((beam_width, 1), START_SYMBOL)
        choices = sequences[:, 0]
        scores = (torch.arange(beam_width) > 0).float() * MASKED_LOGIT
        states = memory.initial_state.expand(beam_width, -1)
        is_used = torch.zeros(beam_width, choice_count)
        stack_depths = torch.zeros(beam_width, dtype=torch.long)
        for _ in range(self.layout.max_expression_length):
            states = step_gru(self.gru, choice_inputs[choices], states)
            step_scores = self.score_choices(memory, states[None], is_used, stack_depths)[0]
            step_scores = torch.where(choices[:, None] == END_SYMBOL, finished_scores, step_scores)
            scores, flat_indexes = (scores[:, None] + step_scores).flatten().topk(beam_width)
            parents = flat_indexes.div(choice_count, rounding_mode="trunc")
            choices = flat_indexes - parents * choice_count
            states = states[parents]
            is_used = torch.maximum(is_used[parents], (choices[:, None] == choice_indexes).float())
            stack_depths = stack_depths[parents] + 1 - memory.choice_arities[choices]
            sequences = torch.cat([sequences[parents], choices[:, None]], dim=1)
        return sequences[:, 1:], scores
