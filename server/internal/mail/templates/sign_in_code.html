<h1 style="margin:0 0 16px;font-size:22px">Your sign-in code</h1>
<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#e9edf6;text-align:center;font:700 36px/1.2 ui-monospace,Menlo,Consolas,monospace;letter-spacing:8px">${code}</p>
<p style="margin:0 0 16px">Enter it in the app to sign in to <strong>${organizationName}</strong>. It works once, for ${lifetimeMinutes} minutes.</p>
<p style="margin:0;color:#4f596d;font-size:14px">If you did not ask for a code, ignore this message. Nobody can sign in without it.</p>
