"""Synthesise the alarm siren into frontend/assets/alarm.wav."""

import math
import struct
import wave
from pathlib import Path

OUTPUT_PATH = Path(__file__).resolve().parents[2] / "frontend" / "assets" / "alarm.wav"
SAMPLE_RATE_HZ = 16_000
# iOS replaces a notification sound of 30 s or more with its default sound.
DURATION_S = 6
# Whole numbers of carrier and sweep cycles fit in DURATION_S, so the loop has no click.
CARRIER_HZ = 1400
SWEEP_RATE_HZ = 2
SWEEP_DEPTH_HZ = 500
# Soft clipping raises the loudness and adds harmonics that phone speakers reproduce well.
CLIPPING_GAIN = 2.0
PEAK_AMPLITUDE = 32_000


def compute_sample(sample_index: int) -> int:
    time_s = sample_index / SAMPLE_RATE_HZ
    sweep_phase = SWEEP_DEPTH_HZ / SWEEP_RATE_HZ * math.sin(math.tau * SWEEP_RATE_HZ * time_s)
    tone = math.sin(math.tau * CARRIER_HZ * time_s - sweep_phase)
    return round(PEAK_AMPLITUDE * math.tanh(CLIPPING_GAIN * tone) / math.tanh(CLIPPING_GAIN))


def main() -> None:
    samples = [compute_sample(index) for index in range(SAMPLE_RATE_HZ * DURATION_S)]
    with wave.open(str(OUTPUT_PATH), "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(2)
        output.setframerate(SAMPLE_RATE_HZ)
        output.writeframes(struct.pack(f"{len(samples)}h", *samples))


if __name__ == "__main__":
    main()
