"""Muon for the hidden matrices, sparse Adam for the word table and Adam for the rest."""

import torch
from torch import Tensor, nn

from network import AssistantNetwork

MATRIX_LEARNING_RATE = 2e-3
WORD_LEARNING_RATE = 2e-3
OTHER_LEARNING_RATE = 1.5e-3
MATRIX_WEIGHT_DECAY = 0.08
MOMENTUM = 0.9
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# Root mean square of a typical Adam update, so that the learning rates are comparable.
UPDATE_SCALE = 0.2


def orthogonalize(matrix: Tensor) -> Tensor:
    """Moves the singular values of matrix toward 1 by Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    result = matrix / (matrix.norm() + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = result @ result.T
        result = linear * result + (cubic * gram + quintic * gram @ gram) @ result
    return result


class Muon(torch.optim.Optimizer):
    """Muon in float32. torch.optim.Muon computes in bfloat16, which an AVX2 CPU emulates."""

    def __init__(self, parameters: list[nn.Parameter]) -> None:
        super().__init__(parameters, {"lr": MATRIX_LEARNING_RATE})

    @torch.no_grad()
    def step(self) -> None:
        (group,) = self.param_groups
        for parameter in group["params"]:
            if parameter.grad is None:
                continue
            velocity = self.state[parameter].setdefault("velocity", torch.zeros_like(parameter))
            velocity.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize(parameter.grad.lerp(velocity, MOMENTUM))
            parameter.mul_(1 - group["lr"] * MATRIX_WEIGHT_DECAY)
            parameter.sub_(update, alpha=group["lr"] * UPDATE_SCALE * max(update.shape) ** 0.5)


class NetworkOptimizer:
    def __init__(self, network: AssistantNetwork) -> None:
        word_table = network.encoder.embedding.words.weight
        output_layers = (network.intent_head, network.concept_head, network.role_head)
        matrices = [
            parameter
            for module in network.modules()
            if isinstance(module, nn.Linear | nn.LSTM | nn.GRUCell) and module not in output_layers
            for parameter in module.parameters()
            if parameter.dim() == 2 and len(parameter) > 1
        ]
        assigned = {word_table, *matrices}
        others = [parameter for parameter in network.parameters() if parameter not in assigned]
        self.dense_parameters = matrices + others
        self.optimizers = [
            Muon(matrices),
            torch.optim.SparseAdam([word_table], lr=WORD_LEARNING_RATE, eps=1e-6),
            torch.optim.Adam(others, lr=OTHER_LEARNING_RATE, betas=(0.9, 0.99), fused=True),
        ]

    def apply_gradients(self, learning_rate_factor: float) -> None:
        nn.utils.clip_grad_norm_(self.dense_parameters, max_norm=2.0)
        for optimizer in self.optimizers:
            optimizer.param_groups[0]["lr"] = optimizer.defaults["lr"] * learning_rate_factor
            optimizer.step()
            optimizer.zero_grad()
