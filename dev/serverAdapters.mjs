// Adapters for a server in its own process: pushes are printed, and a receipt is its tier's name.

export const push = {
  async send(installId, title, body, details) {
    const line = JSON.stringify({ push: { installId, title, body, ...details } });
    await new Promise((resolve) => process.stdout.write(`${line}\n`, resolve));
  },
};

export const billing = {
  async verify(_installId, receipt) {
    return { tier: ['basic', 'advanced'].includes(receipt) ? receipt : 'free', expiresAt: null };
  },
};
