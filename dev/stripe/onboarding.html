<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stripe stand-in</title>
  <style>
    body {
      margin: 32px 20px;
      background: #fff;
      color: #1a1f36;
      font: 16px/1.5 system-ui;
    }
    form {
      display: grid;
      gap: 12px;
    }
    button {
      padding: 14px;
      border: 0;
      border-radius: 8px;
      background: #eef0f5;
      color: inherit;
      font: inherit;
      font-weight: 600;
    }
    button:first-child {
      background: #4650c8;
      color: #fff;
    }
  </style>
  <h1>Stripe stand-in</h1>
  <p>Stripe would ask for an identity and a bank account here. Choose how that ends.</p>
  <form method="post">
    <button name="status" value="active">Enable the account</button>
    <button name="status" value="pending">Leave it in verification</button>
    <button name="status" value="restricted">Leave details missing</button>
    <button name="status" value="rejected">Reject the account</button>
  </form>
</html>
