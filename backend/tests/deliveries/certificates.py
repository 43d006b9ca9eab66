import subprocess


def create_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1, and return its path and its key's path."""
    directory.mkdir(parents=True, exist_ok=True)
    certificate_path, key_path = directory / "fullchain.pem", directory / "privkey.pem"
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1"
        " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(
        [*command.split(), "-out", certificate_path, "-keyout", key_path],
        check=True,
        capture_output=True,
    )
    return certificate_path, key_path
