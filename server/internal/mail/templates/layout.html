<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Setcall</title>
</head>
<body style="margin:0;padding:24px 12px;background:#e9edf6;color:#11151d;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#0b0e14;color:#ffffff;font-size:22px;font-weight:700"><span style="color:#a9c1ff">&#9679;</span> Setcall</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#ffffff;word-break:break-word">
${content}
</td></tr>
</table>
</body>
</html>
