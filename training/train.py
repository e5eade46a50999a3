"""Trains the network on the generator's shards. An existing checkpoint is resumed."""

import argparse
import time
from collections import Counter
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from layout import read_layout
from losses import score_batch
from network import AssistantNetwork
from optimizers import NetworkOptimizer
from shards import read_batches

# A batch has one question length, and therefore few intents. A step mixes several batches.
BATCHES_PER_STEP = 3
TYPICAL_STEP_EXAMPLE_COUNT = 200
WARMUP_EXAMPLE_COUNT = 15_000
FINAL_LEARNING_RATE_FACTOR = 0.02
# The exported weights are an exponential moving average, updated once a round.
AVERAGE_DECAY = 0.7

# Set by initialize_worker. Its parameters are in shared memory, and workers update them lock-free.
worker_network: AssistantNetwork


@dataclass(frozen=True)
class ShardTask:
    path: Path
    seed: int
    trained_example_count: int
    arguments: argparse.Namespace


def calculate_learning_rate_factor(trained_count: int, arguments: argparse.Namespace) -> float:
    """Linear warmup, a constant rate, then linear decay over the last decay_examples."""
    warmup_factor = (trained_count + 1) / WARMUP_EXAMPLE_COUNT
    decay_factor = (arguments.examples - trained_count) / arguments.decay_examples
    return max(FINAL_LEARNING_RATE_FACTOR, min(1.0, warmup_factor, decay_factor))


def initialize_worker(network: AssistantNetwork) -> None:
    global worker_network
    worker_network = network
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


@cache
def get_worker_optimizer() -> NetworkOptimizer:
    return NetworkOptimizer(worker_network)


def train_on_shard(task: ShardTask) -> Counter[str]:
    """Returns the label count and the correct count of each head."""
    torch.manual_seed(task.seed)
    counts: Counter[str] = Counter()
    batches = read_batches(task.path, worker_network.decoder.layout, task.seed)
    for batch_number, batch in enumerate(batches, start=1):
        results = score_batch(worker_network, batch)
        loss = torch.stack([result.loss_sum for result in results.values()]).sum()
        (loss / TYPICAL_STEP_EXAMPLE_COUNT).backward()
        for head, result in results.items():
            counts[head] += len(result.is_correct)
            counts[f"{head}_correct"] += int(result.is_correct.sum())
        if batch_number % BATCHES_PER_STEP == 0:
            trained_count = task.trained_example_count + counts["intent"] * task.arguments.workers
            factor = calculate_learning_rate_factor(trained_count, task.arguments)
            get_worker_optimizer().apply_gradients(factor)
    return counts


def select_shards(data_directory: Path, use_counts: Counter[str], count: int) -> list[Path]:
    """Prefers unused shards, newest first, so the generator can run during training."""
    newest_first = sorted(data_directory.glob("shard-*.bin"), reverse=True)
    if not newest_first:
        raise FileNotFoundError(f"data_directory {data_directory} contains no shard-*.bin file")
    return sorted(newest_first, key=lambda path: use_counts[path.name])[:count]


def format_accuracies(counts: Counter[str]) -> str:
    heads = ("intent", "concept", "role", "expression")
    return " ".join(
        f"{head} {counts[f'{head}_correct'] / counts[head]:.3f}" for head in heads if counts[head]
    )


def train_network(arguments: argparse.Namespace) -> None:
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    network = AssistantNetwork(read_layout(arguments.directory)).share_memory()
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY))
    use_counts: Counter[str] = Counter()
    trained_count = 0
    checkpoint_path = arguments.directory / "checkpoint.pt"
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        network.load_state_dict(checkpoint["network"])
        average.load_state_dict(checkpoint["average"])
        use_counts.update(checkpoint["shard_use_counts"])
        trained_count = checkpoint["trained_example_count"]

    context = torch.multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(arguments.workers, context, initialize_worker, (network,)) as pool:
        while trained_count < arguments.examples:
            start_time = time.monotonic()
            paths = select_shards(arguments.directory, use_counts, arguments.workers)
            tasks = [
                ShardTask(path, arguments.seed + trained_count + index, trained_count, arguments)
                for index, path in enumerate(paths)
            ]
            counts: Counter[str] = sum(pool.map(train_on_shard, tasks), Counter())
            trained_count += counts["intent"]
            use_counts.update(path.name for path in paths)
            average.update_parameters(network)

            temporary_path = checkpoint_path.with_suffix(".tmp")
            checkpoint = {
                "network": network.state_dict(),
                "average": average.state_dict(),
                "shard_use_counts": dict(use_counts),
                "trained_example_count": trained_count,
                "seed": arguments.seed,
            }
            torch.save(checkpoint, temporary_path)
            temporary_path.replace(checkpoint_path)
            rate = counts["intent"] / (time.monotonic() - start_time)
            print(
                f"{trained_count} examples, {rate:.0f}/s: {format_accuracies(counts)}", flush=True
            )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--directory", type=Path, default=Path(__file__).parent / "output")
    parser.add_argument("--examples", type=int, default=1_900_000, help="total, resumed included")
    parser.add_argument("--decay-examples", type=int, default=500_000)
    parser.add_argument("--workers", type=int, default=2, help="1 makes a run reproducible")
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


if __name__ == "__main__":
    train_network(parse_arguments())
