import { TEST_LOGINS, type TestLogin } from './testLogins';

export function renderLoginPage(interactionPath: string): string {
  return renderPage(
    'Choose an account',
    `<p>to continue to <strong>Safety Alert</strong></p>
    <form method="post" action="${interactionPath}">
      <div class="accounts">${TEST_LOGINS.map(renderAccountButton).join('')}</div>
      <button class="cancel" name="login" value="">Cancel</button>
    </form>`,
  );
}

export function renderErrorPage(): string {
  return renderPage(
    'We couldn’t sign you in',
    '<p>Close this page and try again from the app.</p>',
  );
}

function renderAccountButton({ id, name, email, title }: TestLogin): string {
  const initials = name
    .split(' ')
    .map((word) => word[0])
    .join('');
  return `<button class="account" name="login" value="${id}">
    <span class="avatar" aria-hidden="true">${initials}</span>
    <span class="identity">
      <span class="heading"><strong>${name}</strong> <span class="title">${title}</span></span>
      <span class="email">${email}</span>
    </span>
  </button>`;
}

function renderPage(heading: string, content: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading} – Northgate Works</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/pages.css">
  </head>
  <body>
    <header><span class="logo" aria-hidden="true">N</span>Northgate Works</header>
    <main><h1>${heading}</h1>${content}</main>
    <footer>Test accounts of a fictional company</footer>
  </body>
</html>`;
}
