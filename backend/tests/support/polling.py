import asyncio
import inspect


async def wait_until(condition, timeout_seconds=15):
    """Return the first truthy result of `condition`, a function or coroutine function."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.01)
