"""The exported graph: every head of the network, with beam search as an ONNX Loop."""

import torch
from torch import Tensor, nn

from decoder import MASKED_LOGIT, ExpressionDecoder, Memory
from layout import END_SYMBOL, START_SYMBOL
from network import AssistantNetwork

BEAM_WIDTH = 8
TOP_INTENT_COUNT = 5
# The search stops once no unfinished expression has a higher log probability than this.
MIN_EXPRESSION_SCORE = -9.0

# TorchScript passes plain tuples between a scripted module and a traced one.
# A Beam holds choices, log probabilities, GRU states, used-choice flags and stack depths. Choices
# are padded on the left with START_SYMBOL, because a loop variable keeps its shape.
Beam = tuple[Tensor, Tensor, Tensor, Tensor, Tensor]
MemoryFields = tuple[Tensor, Tensor, Tensor, Tensor, Tensor, Tensor, Tensor]


def step_gru(gru: nn.GRUCell, inputs: Tensor, states: Tensor) -> Tensor:
    """Equals gru(inputs, states), which the exporter cannot convert inside a loop."""
    input_gates = (inputs @ gru.weight_ih.T + gru.bias_ih).split(gru.hidden_size, dim=1)
    state_gates = (states @ gru.weight_hh.T + gru.bias_hh).split(gru.hidden_size, dim=1)
    reset = (input_gates[0] + state_gates[0]).sigmoid()
    update = (input_gates[1] + state_gates[1]).sigmoid()
    candidate = (input_gates[2] + reset * state_gates[2]).tanh()
    return candidate + update * (states - candidate)


class BeamStep(nn.Module):
    def __init__(self, decoder: ExpressionDecoder) -> None:
        super().__init__()
        self.decoder = decoder

    def forward(self, beam: Beam, memory_fields: MemoryFields) -> tuple[Beam, Tensor]:
        """Extends each entry by one choice. Also returns whether the search should continue."""
        sequences, scores, states, is_used, stack_depths = beam
        memory = Memory(*memory_fields)
        choice_count = memory.choice_arities.shape[0]
        choice_indexes = torch.arange(choice_count)
        previous = sequences[:, -1]

        states = step_gru(self.decoder.gru, memory.choice_inputs[0][previous], states)
        step_scores = self.decoder.score_choices(memory, states[None], is_used, stack_depths)[0]
        finished_scores = (choice_indexes != END_SYMBOL).float() * MASKED_LOGIT
        step_scores = torch.where(previous[:, None] == END_SYMBOL, finished_scores, step_scores)
        scores, flat_indexes = (scores[:, None] + step_scores).flatten().topk(BEAM_WIDTH)
        parents = flat_indexes.div(choice_count, rounding_mode="trunc")
        choices = flat_indexes - parents * choice_count

        next_beam = (
            torch.cat([sequences[parents][:, 1:], choices[:, None]], dim=1),
            scores,
            states[parents],
            torch.maximum(is_used[parents], (choices[:, None] == choice_indexes).float()),
            stack_depths[parents] + 1 - memory.choice_arities[choices],
        )
        best_open_score = torch.where(choices == END_SYMBOL, MASKED_LOGIT, scores).max()
        return next_beam, best_open_score > MIN_EXPRESSION_SCORE


class BeamLoop(nn.Module):
    """Scripted, because tracing would unroll the loop into thousands of nodes."""

    def __init__(self, traced_step: nn.Module, max_step_count: int) -> None:
        super().__init__()
        self.step = traced_step
        self.max_step_count = max_step_count

    def forward(self, beam: Beam, memory_fields: MemoryFields) -> Beam:
        step_count = 0
        is_open = True
        while is_open and step_count < self.max_step_count:
            beam, has_open_entry = self.step(beam, memory_fields)
            is_open = bool(has_open_entry)
            step_count += 1
        return beam


class InferenceGraph(nn.Module):
    def __init__(self, network: AssistantNetwork, traced_input: Tensor) -> None:
        super().__init__()
        self.network = network
        self.max_step_count = network.decoder.layout.max_expression_length
        tokens = traced_input.long()[None]
        step_arguments = self.start_search(tokens, network.encoder(tokens))
        traced_step = torch.jit.trace(BeamStep(network.decoder), step_arguments, check_trace=False)
        self.beam_loop = torch.jit.script(BeamLoop(traced_step, self.max_step_count))

    def start_search(self, tokens: Tensor, encodings: Tensor) -> tuple[Beam, tuple[Tensor, ...]]:
        memory = self.network.decoder.create_memory(tokens, encodings)
        beam = (
            torch.full((BEAM_WIDTH, self.max_step_count), START_SYMBOL),
            (torch.arange(BEAM_WIDTH) > 0).float() * MASKED_LOGIT,
            self.network.decoder.create_initial_state(encodings).expand(BEAM_WIDTH, -1),
            torch.zeros(BEAM_WIDTH, memory.choice_arities.shape[0]),
            torch.zeros(BEAM_WIDTH, dtype=torch.long),
        )
        return beam, tuple(memory)

    def forward(self, token_features: Tensor) -> tuple[Tensor, ...]:
        """token_features is one question, int32 [length, column]. Scores are log probabilities."""
        tokens = token_features.long()[None]
        encodings = self.network.encoder(tokens)
        intent_logits, concept_logits = self.network.classify_question(encodings)
        intent_scores, intents = intent_logits[0].log_softmax(-1).topk(TOP_INTENT_COUNT)
        role_scores = self.network.classify_roles(encodings, intents[:, None]).log_softmax(-1)
        sequences, expression_scores, *_ = self.beam_loop(*self.start_search(tokens, encodings))
        return (
            intents.int(),
            intent_scores,
            concept_logits[0].log_softmax(-1),
            role_scores,
            sequences.int(),
            expression_scores,
        )
