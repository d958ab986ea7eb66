import { Controller, Get, Header } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { RETURN_PATH } from './payments.service';

const PAGE = `<!doctype html>
<html lang="en-GB">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Back to Trundle</title>
<main style="font: 17px/1.5 system-ui; margin: 48px 24px; text-align: center">
  <h1 style="font-size: 22px">Checking with your bank</h1>
  <p>Trundle will show you how it went in a moment.</p>
</main>
</html>`;

/** Where 3-D Secure ends. The query that the switch adds proves nothing, so it is never read. */
@Controller(RETURN_PATH)
@Access('public')
export class PaymentReturnController {
  @Get()
  @Header('content-type', 'text/html; charset=utf-8')
  page(): string {
    return PAGE;
  }
}
